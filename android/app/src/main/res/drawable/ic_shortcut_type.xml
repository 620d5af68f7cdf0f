<!-- The Lucide icon "keyboard" (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/icon_tint"
        android:pathData="M2 24a22 22 0 0 1 44 0a22 22 0 0 1 -44 0z" />
    <group
        android:translateX="12"
        android:translateY="12">
        <path
            android:pathData="M6 8h0.01 M10 8h0.01 M14 8h0.01 M18 8h0.01 M8 12h0.01 M12 12h0.01 M16 12h0.01 M7 16h10 M4 4h16a2 2 0 0 1 2 2v12a2 2 0 0 1 -2 2h-16a2 2 0 0 1 -2 -2v-12a2 2 0 0 1 2 -2z"
            android:strokeColor="@color/icon_blue"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
