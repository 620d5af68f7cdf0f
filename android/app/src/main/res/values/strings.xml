<resources>
    <string name="app_name">Saykeep</string>
    <string name="shortcut_record">New voice note</string>
    <string name="shortcut_type">Type a note</string>
    <string name="shortcut_driving">Driving mode</string>
</resources>
