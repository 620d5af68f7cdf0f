<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="@color/icon_blue"
        android:startColor="@color/icon_blue_light" />
</shape>
