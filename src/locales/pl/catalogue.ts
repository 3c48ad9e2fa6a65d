import type { catalogue as englishCatalogue } from '../en/catalogue'

export const catalogue: typeof englishCatalogue = {
    'two-prop-exchange': {
        name: 'Wymiana dwóch piłek',
        name_clubs: 'Wymiana dwóch maczug',
        name_rings: 'Wymiana dwóch obręczy',
        description:
            'Weź po jednym rekwizycie do każdej ręki. Pierwszy przerzuć łukiem na wysokość oczu, a gdy będzie najwyżej, rzuć pod nim drugi. Złap oba, zrób pauzę i zacznij od drugiej ręki.',
        tip: 'Jeśli zamiast rzucić drugi rekwizyt, podajesz go z ręki do ręki, zaczynaj od słabszej ręki i mów na głos: „rzut, rzut, chwyt, chwyt”.',
    },
    'two-in-one-hand': {
        name: 'Dwie w jednej ręce',
        description:
            'Żongluj dwoma rekwizytami jedną ręką. Wyrzucaj je blisko środka ciała i łap na zewnątrz. Kolejny rzucaj, gdy poprzedni jest najwyżej, tak aby goniły się po wąskiej pętli.',
        tip: 'Prowadź pętlę w bok, a nie do siebie. Ćwicz obie ręce: razem dadzą fontannę.',
    },
    'cascade-3': {
        name: 'Kaskada na trzy piłki',
        name_clubs: 'Kaskada na trzy maczugi',
        name_rings: 'Kaskada na trzy obręcze',
        description:
            'Wzór, od którego wszystko się zaczyna. Zacznij od ręki z dwoma rekwizytami i rzucaj na przemian. Każdy rekwizyt leci do drugiej ręki pod tym, który właśnie spada. Łap na zewnątrz, wyrzucaj bliżej środka.',
        tip: 'Patrz na szczyty łuków, a nie na ręce. Jeśli wzór ucieka do przodu, ćwicz twarzą do ściany.',
    },
    tennis: {
        name: 'Tenis',
        description:
            'Żongluj wąską kaskadę, a co trzeci rzut wykonuj od zewnątrz, górą. To zawsze ten sam rekwizyt: lata tam i z powrotem nad dwoma pozostałymi jak nad siatką.',
        tip: 'Weź jeden rekwizyt w innym kolorze i przerzucaj go górą za każdym razem, gdy trafi do ręki.',
    },
    'half-shower': {
        name: 'Half shower',
        description:
            'Jedna ręka rzuca wszystko od zewnątrz, górą, a druga dołem, jak w zwykłej kaskadzie. Rekwizyty krążą w jedną stronę po dwóch łukach: większym i mniejszym.',
        tip: 'Zachowaj równy rytm kaskady. Zewnętrzny rzut ma być szerszy, ale tylko trochę wyższy.',
    },
    'reverse-cascade': {
        name: 'Odwrócona kaskada',
        description:
            'Kaskada puszczona od tyłu. Łap blisko środka, przenoś rekwizyt na zewnątrz i rzucaj go stamtąd nad tym, który właśnie spada.',
        tip: 'Wyobraź sobie kosz na wysokości mostka i trafiaj do niego każdym rzutem. Najpierw opanuj half shower w obie strony.',
    },
    columns: {
        name: 'Kolumny',
        description:
            'Każdy rekwizyt lata pionowo po własnym torze. Wyrzuć środkowy, a gdy będzie najwyżej, rzuć jednocześnie oba zewnętrzne. Jedna ręka kursuje między swoim torem a środkiem.',
        tip: 'Zatrzymaj rękę przed wyrzutem, inaczej rekwizyt poleci w bok. Zewnętrzna para powinna lądować z jednym dźwiękiem.',
    },
    'siteswap-423': {
        name: '423',
        description:
            'Rzuć jeden rekwizyt pionowo po zewnętrznej stronie. Gdy jest w powietrzu, ta sama ręka łapie rekwizyt lecący z drugiej strony i go odrzuca. Potem to samo robi druga ręka, a wzór układa się w literę W.',
        tip: 'Powtarzaj „w górę, na skos” raz z jednej, raz z drugiej strony. Dwójka to tylko pauza: trzymaj rekwizyt i czekaj.',
    },
    'yo-yo': {
        name: 'Jojo',
        description:
            'Jedną ręką żongluj dwoma rekwizytami w kolumnach. Drugą trzymaj trzeci tuż nad wewnętrznym i prowadź go w górę i w dół, jakby oba łączył sznurek.',
        tip: 'Złudzenie działa tylko przy stałym odstępie. Rzucaj nisko i patrz na rekwizyt, za którym podążasz.',
    },
    claws: {
        name: 'Chwyty z góry',
        description:
            'Kaskada z dłońmi skierowanymi w dół. Wypuść rekwizyt, gdy ręka się wznosi, unieś ją jeszcze wyżej i krótkim ruchem chwyć następny z góry. Najłatwiej zrobić to piłkami.',
        tip: 'Zacznij od jednego chwytu z góry w zwykłej kaskadzie. Potem łap tak jedną ręką, a dopiero na końcu obiema.',
    },
    shower: {
        name: 'Shower',
        description:
            'Rekwizyty krążą po okręgu. Jedna ręka rzuca je wysokim łukiem, a druga łapie i od razu podaje z powrotem, poziomo na wysokości pasa.',
        tip: 'Zacznij od dwóch szybkich, wysokich rzutów po tym samym łuku. Podawaj prosto w dłoń i patrz w górę.',
    },
    'siteswap-441': {
        name: '441',
        description:
            'Każda ręka po kolei rzuca rekwizyt do siebie samej, a potem pierwsza podaje trzeci poziomo do drugiej. Następna runda zaczyna się z przeciwnej strony.',
        tip: 'Mów: „góra, góra, podanie”. Ręka, która dostaje podanie, od razu rzuca, więc miej ją w pogotowiu.',
    },
    'siteswap-531': {
        name: '531',
        description:
            'Wysoki rzut do drugiej ręki, niski jak w kaskadzie, a potem szybkie poziome podanie. Przez chwilę trzy rekwizyty wiszą jeden nad drugim, po czym lądują w odwrotnej kolejności.',
        tip: 'Rzucaj piątkę wyżej, a trójkę niżej, niż podpowiada odruch, inaczej spadną jednocześnie.',
    },
    windmill: {
        name: 'Wiatrak',
        description:
            'Wszystkie rekwizyty startują z jednej strony i lądują po drugiej. Jedna ręka rzuca od zewnątrz, a druga spod przeciwnego przedramienia, więc dłonie gonią się po okręgu.',
        tip: 'Zacznij od pojedynczych rzutów spod ręki w kaskadzie. Opanuj oba kierunki: to dwie połowy triku Mills Mess.',
    },
    'mills-mess': {
        name: 'Mills Mess',
        description:
            'Ręce krzyżują się i rozchodzą, a wzór płynie z boku na bok. Z jednej strony wychodzą trzy rzuty: ręką skrzyżowaną na górze, przy otwartych rękach i ręką skrzyżowaną na dole. Potem to samo w drugą stronę.',
        tip: 'Przećwicz ruch rąk na sucho, a potem z dwoma rekwizytami. Mów „nad, obok, pod” i rzucaj nisko.',
    },
    'burkes-barrage': {
        name: 'Burke’s Barrage',
        description:
            'To 423 z szerokimi kołami rąk. Rzuć pionowo spod drugiej ręki, wróć, by odrzucić nadlatujący rekwizyt, a potem chwyć pierwszy z góry i zatocz nim pętlę. W tym czasie druga ręka zaczyna to samo.',
        tip: 'Najpierw opanuj zwykłe 423. Potem dodaj rzut spod ręki, a pętlę zostaw na koniec.',
    },
    box: {
        name: 'Box',
        description:
            'Jedna ręka rzuca pionowo, a druga w tej samej chwili podaje jej rekwizyt poziomo. Potem zamieniają się rolami. Dwa rekwizyty rysują boki pudełka, a trzeci kursuje po jego dnie.',
        tip: 'Podania ściągają pionowe rzuty do środka. Trzymaj dłonie na szerokość barków i nie ruszaj łokciami.',
    },
    snake: {
        name: 'Wąż',
        description:
            'Wyrzuć wysoko wszystkie trzy rekwizyty z jednej ręki, jeden za drugim, po tym samym łuku. Druga ręka łapie je po kolei i tak samo odsyła z powrotem.',
        tip: 'Niech wszystkie trzy zawracają w tym samym punkcie. Takiej wysokości i celności wymaga żonglowanie pięcioma.',
    },
    'three-up': {
        name: 'Flash',
        description:
            'Wykonaj trzy szybkie, wysokie rzuty jak w kaskadzie, tak aby wszystko było w powietrzu, a ręce na moment zostały puste. Złap rekwizyty w tej samej kolejności i powtórz.',
        tip: 'Rzucaj szybko, ale równo i na jedną wysokość. Pomiń tradycyjne klaśnięcie: mogłoby zostać policzone jako złapanie.',
    },
    'fountain-4': {
        name: 'Fontanna na cztery piłki',
        name_clubs: 'Fontanna na cztery maczugi',
        name_rings: 'Fontanna na cztery obręcze',
        description:
            'Żongluj dwoma rekwizytami w każdej ręce, rzucając na przemian. Wyrzucaj od środka i łap na zewnątrz. Żaden rekwizyt nie zmienia ręki.',
        tip: 'Słuchaj, czy rytm jest równy. Jeśli kuleje, słabsza ręka zapewne rzuca niżej.',
    },
    'synchronous-fountain-4': {
        name: 'Fontanna synchroniczna na cztery piłki',
        name_clubs: 'Fontanna synchroniczna na cztery maczugi',
        name_rings: 'Fontanna synchroniczna na cztery obręcze',
        description:
            'Żongluj dwoma rekwizytami w każdej ręce i rzucaj z obu rąk jednocześnie. Pary wznoszą się obok siebie i rozchodzą na zewnątrz jak w lustrze.',
        tip: 'Każda para powinna lądować z jednym dźwiękiem. Jeśli słyszysz dwa, wysokości się różnią.',
    },
    backcrosses: {
        name: 'Backcrossy',
        description:
            'Poprowadź rękę w dół obok biodra i wypuść rekwizyt za plecami. Wzniesie się za przeciwnym barkiem i spadnie nad nim do drugiej ręki. Rzucaj tak za każdym razem.',
        tip: 'Wypuszczaj późno i obracaj głowę, a nie barki. Zanim połączysz rzuty, opanuj pojedyncze z każdej strony.',
    },
    'rubensteins-revenge': {
        name: 'Rubenstein’s Revenge',
        description:
            'Efektowny krewny triku Mills Mess. Rzuć wysoko spod ręki i zatocz pełnymi dłońmi koła, jedną wokół drugiej. Dodaj rzut spod ręki, rzut dłonią w dół i chwyt z góry, a potem powtórz wszystko w drugą stronę.',
        tip: 'Ćwicz same koła z dwoma rekwizytami, aż ręce zapamiętają drogę. Czas na nie daje wysoki rzut.',
    },
    'siteswap-5551': {
        name: '5551',
        description:
            'Trzy wysokie rzuty do drugiej ręki, a po nich poziome podanie, zawsze z tej samej strony. Cztery rekwizyty latają tu na wysokości i w tempie pięciu.',
        tip: 'Nie przyspieszaj rzutu tuż po podaniu. Ćwicz podania w obie strony.',
    },
    'siteswap-534': {
        name: '534',
        description:
            'Wysoki rzut do drugiej ręki, potem niski, a na koniec rzut jak w fontannie, który wraca do tej samej ręki. Następna runda zaczyna się z przeciwnej strony.',
        tip: 'Trójkę rzucaj nisko i wąsko, a czwórkę łap szeroko, żeby każdy rzut miał własny tor.',
    },
    'cascade-5': {
        name: 'Kaskada na pięć piłek',
        name_clubs: 'Kaskada na pięć maczug',
        name_rings: 'Kaskada na pięć obręczy',
        description:
            'Ten sam wzór co przy trzech rekwizytach, tylko wyższy, szerszy i szybszy. Zacznij od ręki, w której masz trzy, i celuj na przemian w dwa punkty na tej samej wysokości.',
        tip: 'Dopracuj pięć rzutów i pięć złapań, a potem dodawaj po jednym rzucie. Kończ czysto, zamiast żonglować do upadku.',
    },
    'multiplex-5': {
        name: 'Multipleks Gatto na pięć piłek',
        name_clubs: 'Multipleks Gatto na pięć maczug',
        name_rings: 'Multipleks Gatto na pięć obręczy',
        description:
            'Wyrzuć dwa rekwizyty naraz z jednej ręki: wyższy leci do drugiej, a niższy wraca. Ta sama ręka wykonuje jeszcze jeden rzut jak w fontannie, druga zbiera parę i strony się zamieniają.',
        tip: 'Ćwicz sam podwójny wyrzut, aż każdy rekwizyt będzie trafiał prosto do właściwej ręki.',
    },
    'siteswap-744': {
        name: '744',
        description:
            'Jeden bardzo wysoki rzut do drugiej ręki, a po nim po jednym niskim rzucie z każdej ręki, jak w fontannie. Wysoki rzut wychodzi na przemian z prawej i z lewej.',
        tip: 'Siła włożona w siódemkę łatwo przenosi się na czwórki, więc celowo rzucaj je nisko. Zacznij od jednej rundy z kaskady.',
    },
    'fountain-6': {
        name: 'Fontanna na sześć piłek',
        name_clubs: 'Fontanna na sześć maczug',
        name_rings: 'Fontanna na sześć obręczy',
        description:
            'Żongluj trzema rekwizytami w każdej ręce, rzucając na przemian. Wyrzucaj wysoko od środka i łap na zewnątrz, tak aby powstały dwie osobne pętle.',
        tip: 'Ćwicz trzy w jednej ręce, z każdej strony osobno, aż obie ręce będą rzucać równie wysoko. Zostaw odstęp między pętlami.',
    },
    'cascade-7': {
        name: 'Kaskada na siedem piłek',
        name_clubs: 'Kaskada na siedem maczug',
        name_rings: 'Kaskada na siedem obręczy',
        description:
            'Wysoka kaskada w tempie około pięciu rzutów na sekundę. Zacznij od ręki, w której masz cztery rekwizyty. Każdy rzut prowadź z przedramienia, przez ten sam punkt przecięcia, wysoko nad głowę.',
        tip: 'Celność liczy się bardziej niż siła. Zbieraj czyste serie po siedem złapań i odpoczywaj, zanim ręce się zmęczą.',
    },
}
