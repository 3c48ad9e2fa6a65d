@font-face {
    font-family: 'Barlow-Regular';
    src: url('../assets/fonts/Barlow-Regular.ttf');
}

@font-face {
    font-family: 'Barlow-SemiBold';
    src: url('../assets/fonts/Barlow-SemiBold.ttf');
}

@font-face {
    font-family: 'BarlowCondensed-Bold';
    src: url('../assets/fonts/BarlowCondensed-Bold.ttf');
}

@font-face {
    font-family: 'MaterialDesignIcons';
    src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
    margin: 0;
    background: #0f0f0f;
}

/* A narrow window is the phone's screen, with the panel below it. */
#phone {
    display: flex;
    flex-direction: column;
    width: 100%;
    height: 100vh;
    overflow: hidden;
}

#panel {
    box-sizing: border-box;
    width: 352px;
    max-width: 100%;
    padding: 16px;
    color: #b8b2a4;
    color-scheme: dark;
    font: 14px 'Barlow-Regular';
}

#panel fieldset {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
    margin: 0 0 12px;
    padding: 12px;
    border: 1px solid #404040;
    border-radius: 12px;
}

#panel p {
    grid-column: 1 / -1;
    margin: 0;
}

#panel label {
    white-space: nowrap;
}

#panel button {
    padding: 8px;
    border: 0;
    border-radius: 8px;
    background: #333333;
    color: #f7f5ee;
    font: inherit;
    cursor: pointer;
}

#panel button:active {
    background: #ffd600;
    color: #1a1a1a;
}

#event-log {
    height: 108px;
    margin: 0;
    padding: 0;
    overflow: hidden;
    list-style: none;
    white-space: nowrap;
}

.time-picker {
    display: flex;
    justify-content: center;
    gap: 8px;
    color-scheme: light;
}

.time-picker select {
    padding: 4px 12px;
    border-radius: 8px;
    font: 36px 'BarlowCondensed-Bold';
}

.time-picker.dark {
    color-scheme: dark;
}

@media (min-width: 780px) {
    #root {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 16px;
        min-height: 100vh;
    }

    #phone {
        width: 390px;
        max-height: 844px;
        border-radius: 24px;
        outline: 1px solid #404040;
    }

    #panel {
        max-height: 100vh;
        overflow-y: auto;
    }
}
