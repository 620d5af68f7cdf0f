<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Also the launch screen. From Android 12, the system draws the app icon on it. -->
        <item name="android:windowBackground">@color/theme_background</item>
        <!-- Tints the text cursor, selection handles and the date and time pickers. -->
        <item name="colorAccent">@color/theme_primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
