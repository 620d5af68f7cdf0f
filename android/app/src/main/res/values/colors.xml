<resources>
    <!-- Equal to the background and primary tokens in src/theme/. -->
    <color name="theme_background">#F8FAFC</color>
    <color name="theme_primary">#0A63D8</color>

    <color name="icon_blue">#0A63D8</color>
    <color name="icon_blue_light">#1E88FF</color>
    <color name="icon_tint">#E5F0FF</color>
</resources>
