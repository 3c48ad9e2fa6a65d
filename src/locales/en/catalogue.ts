/** Keyed by trick id. `name` is the form for balls; `name_clubs` and `name_rings` are its i18next contexts. */
export const catalogue = {
    'two-prop-exchange': {
        name: 'Two-ball exchange',
        name_clubs: 'Two-club exchange',
        name_rings: 'Two-ring exchange',
        description:
            'Start with one prop in each hand. Throw the first across at eye level and, as it peaks, throw the second underneath it. Catch both, pause, then lead with the other hand.',
        tip: 'If you keep handing the second prop across, start with your weaker hand and say “throw, throw, catch, catch” aloud.',
    },
    'two-in-one-hand': {
        name: 'Two in one hand',
        description:
            'Keep two props going with one hand. Release each near the middle of your body and catch it further out, throwing the next as the last one peaks, so that they chase each other round a narrow loop.',
        tip: 'Keep the loop side to side, not rolling towards your chest. Train both hands: together they make the fountain.',
    },
    'cascade-3': {
        name: 'Three-ball cascade',
        name_clubs: 'Three-club cascade',
        name_rings: 'Three-ring cascade',
        description:
            'The pattern that all others grow from. Start with the hand that holds two and throw from each hand in turn. Every prop crosses under the one coming down, is caught on the outside and is scooped back in.',
        tip: 'Watch the top of the arcs, not your hands. If the pattern runs away from you, practise facing a wall.',
    },
    tennis: {
        name: 'Juggler’s tennis',
        description:
            'Juggle a narrow cascade and send every third throw from the outside, over the top. It is always the same prop, flying to and fro above the other two as if they were the net.',
        tip: 'Use one prop of a different colour and throw it over the top whenever it reaches your hand.',
    },
    'half-shower': {
        name: 'Half shower',
        description:
            'One hand throws every prop from the outside, over the top, while the other throws ordinary cascade throws underneath. The props circle one way on two arcs, one inside the other.',
        tip: 'Keep the even rhythm of the cascade. The outer throw needs to be wider, but only a little higher.',
    },
    'reverse-cascade': {
        name: 'Reverse cascade',
        description:
            'The cascade played backwards. Catch near the middle, carry the prop outwards and throw it from the outside, over the one that is coming down.',
        tip: 'Picture a basket in front of your chest and drop every throw into it. Learn the half shower on both sides first.',
    },
    columns: {
        name: 'Columns',
        description:
            'Each prop goes straight up and down in its own lane. Throw the middle one alone and, as it peaks, throw the outer two together. One hand moves between its own lane and the middle.',
        tip: 'Stop your hand before you release, or the prop will drift sideways. The outer pair should land with a single sound.',
    },
    'siteswap-423': {
        name: '423',
        description:
            'Throw one prop straight up on the outside. While it is in the air, the same hand catches the crossing prop and sends it back. Then the other hand does the same, so the pattern draws a W.',
        tip: 'Think “up, across” on one side, then on the other. The 2 is just a rest: hold the prop and wait.',
    },
    'yo-yo': {
        name: 'Yo-yo',
        description:
            'Juggle two in columns with one hand. The other hand holds the third prop just above the inner one and follows it up and down, as if the two were joined by a string.',
        tip: 'The illusion depends on a constant gap. Throw low, and watch the prop that you are following.',
    },
    claws: {
        name: 'Claws',
        description:
            'A cascade with your palms facing down. Let go as your hand rises, carry on upwards, then snatch the next prop from above with a short downward stroke. It is easiest with balls.',
        tip: 'Claw a single catch in an ordinary cascade, then every catch of one hand, and only then both.',
    },
    shower: {
        name: 'Shower',
        description:
            'The props travel in a circle. One hand throws them all in a high arc, and the other catches each one and passes it straight back across at waist height.',
        tip: 'Begin with two quick high throws on the same arc. Aim the pass at your palm and keep your eyes up.',
    },
    'siteswap-441': {
        name: '441',
        description:
            'Each hand throws a prop to itself, one after the other, and then the first hand passes the third straight across. The next round starts on the other side.',
        tip: 'Say “up, up, across”. The hand that receives the pass throws at once, so have it ready.',
    },
    'siteswap-531': {
        name: '531',
        description:
            'One high crossing throw, one at cascade height, then a quick pass straight across. For a moment the three props stand one above another, and they land in reverse order.',
        tip: 'Throw the 5 higher and the 3 lower than feels natural, or they will land together.',
    },
    windmill: {
        name: 'Windmill',
        description:
            'Every prop takes off on the same side and lands on the other. One hand throws from the outside, the other from under the opposite arm, so your hands chase each other round a circle.',
        tip: 'Start with single under-arm throws from a cascade. Learn both directions: they are the two halves of Mills Mess.',
    },
    'mills-mess': {
        name: 'Mills Mess',
        description:
            'Your arms cross and uncross as the pattern sweeps from side to side. Three throws leave from one side: from the crossed top hand, with arms open, then from the crossed bottom hand. Then mirror it.',
        tip: 'Rehearse the arms with no props, then with two. Say “over, open, under” and keep the throws low.',
    },
    'burkes-barrage': {
        name: 'Burke’s Barrage',
        description:
            'A 423 with big arm circles. Throw straight up from under the other arm, uncross to return the crossing prop, then grab the first from above and swing it round in a loop while the other hand takes its turn.',
        tip: 'Make plain 423 effortless first. Add the under-arm throw next, and the loop last.',
    },
    box: {
        name: 'Box',
        description:
            'One hand throws straight up just as the other passes a prop across to it, and then they swap jobs. Two props draw the sides of the box while the third shuttles along the bottom.',
        tip: 'The passes tend to pull the upward throws inwards. Keep your hands shoulder-width apart and your elbows still.',
    },
    snake: {
        name: 'Snake',
        description:
            'Throw all three from one hand, high and one after another, so that they follow each other along a single arc. The other hand catches each in turn and sends it back the same way.',
        tip: 'Make all three peak at the same spot. This is the height and accuracy that you will need for five.',
    },
    'three-up': {
        name: 'Three-up flash',
        description:
            'Make three quick, high cascade throws, so that every prop is in the air and both hands are empty for a moment. Catch them in the same order and go again.',
        tip: 'Throw fast but evenly, all to one height. Skip the traditional clap: it could be counted as a catch.',
    },
    'fountain-4': {
        name: 'Four-ball fountain',
        name_clubs: 'Four-club fountain',
        name_rings: 'Four-ring fountain',
        description:
            'Juggle two in each hand, with the hands taking turns. Throw from the inside and catch on the outside. No prop ever changes hands.',
        tip: 'Listen for an even beat. If it limps, your weaker hand is probably throwing lower.',
    },
    'synchronous-fountain-4': {
        name: 'Four-ball synchronous fountain',
        name_clubs: 'Four-club synchronous fountain',
        name_rings: 'Four-ring synchronous fountain',
        description:
            'Juggle two in each hand and throw from both hands at once. The pairs rise side by side and roll outwards like mirror images.',
        tip: 'Each pair should land with a single sound. If you hear two, the heights do not match.',
    },
    backcrosses: {
        name: 'Backcrosses',
        description:
            'Swing your hand down past your hip and release behind your back. The prop rises behind the opposite shoulder and drops over it into your other hand. Do this on every throw.',
        tip: 'Release late, and turn your head rather than your shoulders. Master single throws on each side before you link them.',
    },
    'rubensteins-revenge': {
        name: 'Rubenstein’s Revenge',
        description:
            'A flowing relative of Mills Mess. Throw one prop high from under the other arm and circle your full hands round each other. Follow with an under-arm throw, a palm-down throw and a catch from above, then mirror it.',
        tip: 'Drill the circles with two props and no throws until your arms know the way. The high throw buys the time for them.',
    },
    'siteswap-5551': {
        name: '5551',
        description:
            'Three high crossing throws, then a pass straight across, always from the same hand. It gives you the height and pace of five with only four props.',
        tip: 'Do not rush the throw that follows the pass. Practise passing in both directions.',
    },
    'siteswap-534': {
        name: '534',
        description:
            'A high crossing throw, a low crossing throw, then a fountain throw that returns to the same hand. The next round starts on the other side.',
        tip: 'Keep the 3 low and narrow and catch the 4 wide, so that each throw has its own lane.',
    },
    'cascade-5': {
        name: 'Five-ball cascade',
        name_clubs: 'Five-club cascade',
        name_rings: 'Five-ring cascade',
        description:
            'The same crossing pattern as with three, but higher, wider and faster. Start with the hand that holds three, and get all five on their way to two peaks of equal height.',
        tip: 'Perfect five throws and five catches, then add one throw at a time. Finish cleanly instead of running until you drop.',
    },
    'multiplex-5': {
        name: 'Five-ball Gatto multiplex',
        name_clubs: 'Five-club Gatto multiplex',
        name_rings: 'Five-ring Gatto multiplex',
        description:
            'Throw two props together from one hand: the higher one crosses and the lower one comes back. That hand then makes one fountain throw while the other collects a pair, and the sides swap.',
        tip: 'Practise the split with just two props until each lands in its own hand without a reach.',
    },
    'siteswap-744': {
        name: '744',
        description:
            'One very high crossing throw, followed by a low fountain throw from each hand. The high throw comes from the right and the left in turn.',
        tip: 'The effort of the 7 tends to leak into the 4s, so keep them deliberately low. Start with one round from the cascade.',
    },
    'fountain-6': {
        name: 'Six-ball fountain',
        name_clubs: 'Six-club fountain',
        name_rings: 'Six-ring fountain',
        description:
            'Juggle three in each hand, with the hands taking turns. Throw high from the inside and catch on the outside, so that the props roll outwards in two separate loops.',
        tip: 'Work on three in one hand, on each side, until both reach the same height. Leave a gap between the loops.',
    },
    'cascade-7': {
        name: 'Seven-ball cascade',
        name_clubs: 'Seven-club cascade',
        name_rings: 'Seven-ring cascade',
        description:
            'A tall cascade at about five throws a second. Start with the hand that holds four and drive every throw from the forearm, through the same crossing point, to a peak well above your head.',
        tip: 'Accuracy matters more than strength. Collect clean runs of seven catches, and rest before your arms tire.',
    },
}
