<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <link rel="icon" href="data:," />
        <title>Dropless patterns</title>
    </head>
    <body>
        <div id="patterns"></div>
        <script type="module" src="./patterns/main.tsx"></script>
    </body>
</html>
