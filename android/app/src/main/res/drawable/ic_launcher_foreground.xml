<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:pivotX="512"
        android:pivotY="512"
        android:scaleX="0.7"
        android:scaleY="0.7">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M340 196h344a64 64 0 0 1 64 64v550c0 24 -26 38 -46 25L528 718a29 29 0 0 0 -32 0L322 835c-20 13 -46 -1 -46 -25V260a64 64 0 0 1 64 -64z" />
        <path
            android:pathData="M364 432v40 M438 376v152 M512 320v264 M586 392v120 M660 428v48"
            android:strokeColor="@color/icon_blue"
            android:strokeLineCap="round"
            android:strokeWidth="46" />
    </group>
</vector>
