<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_record"
        android:shortcutId="record"
        android:shortcutShortLabel="@string/shortcut_record">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="saykeep://record"
            android:targetClass="com.saykeep.app.ShortcutActivity"
            android:targetPackage="com.saykeep.app" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_type"
        android:shortcutId="type"
        android:shortcutShortLabel="@string/shortcut_type">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="saykeep://type"
            android:targetClass="com.saykeep.app.ShortcutActivity"
            android:targetPackage="com.saykeep.app" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_driving"
        android:shortcutId="driving"
        android:shortcutShortLabel="@string/shortcut_driving">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="saykeep://driving"
            android:targetClass="com.saykeep.app.ShortcutActivity"
            android:targetPackage="com.saykeep.app" />
    </shortcut>
</shortcuts>
