<!-- The Lucide icon "mic" (ISC license). -->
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
            android:pathData="M12 19v3 M19 10v2a7 7 0 0 1 -14 0v-2 M12 2a3 3 0 0 1 3 3v7a3 3 0 0 1 -3 3a3 3 0 0 1 -3 -3v-7a3 3 0 0 1 3 -3z"
            android:strokeColor="@color/icon_blue"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
