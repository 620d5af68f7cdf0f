<!-- The Lucide icon "car-front" (ISC license). -->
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
            android:pathData="M21 8l-2 2l-1.5 -3.7A2 2 0 0 0 15.646 5H8.4a2 2 0 0 0 -1.903 1.257L5 10L3 8 M7 14h0.01 M17 14h0.01 M5 18v2 M19 18v2 M5 10h14a2 2 0 0 1 2 2v4a2 2 0 0 1 -2 2h-14a2 2 0 0 1 -2 -2v-4a2 2 0 0 1 2 -2z"
            android:strokeColor="@color/icon_blue"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
