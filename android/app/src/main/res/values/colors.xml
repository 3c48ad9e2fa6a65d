<resources>
    <!-- From darkPalette in src/theme/colors.ts. -->
    <color name="app_background">#1A1A1A</color>
</resources>
