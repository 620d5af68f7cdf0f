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
            android:fillType="evenOdd"
            android:pathData="M340 196h344a64 64 0 0 1 64 64v550c0 24 -26 38 -46 25L528 718a29 29 0 0 0 -32 0L322 835c-20 13 -46 -1 -46 -25V260a64 64 0 0 1 64 -64z M341 432a23 23 0 0 1 46 0v40a23 23 0 0 1 -46 0z M415 376a23 23 0 0 1 46 0v152a23 23 0 0 1 -46 0z M489 320a23 23 0 0 1 46 0v264a23 23 0 0 1 -46 0z M563 392a23 23 0 0 1 46 0v120a23 23 0 0 1 -46 0z M637 428a23 23 0 0 1 46 0v48a23 23 0 0 1 -46 0z" />
    </group>
</vector>
