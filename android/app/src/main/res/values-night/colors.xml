<resources>
    <color name="theme_background">#0D1117</color>
    <color name="theme_primary">#00E592</color>
</resources>
