<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Video To Audio</string>
    <string name="title_activity_main">Video To Audio</string>
    <string name="package_name">app.videotoaudio.converter</string>
    <string name="custom_url_scheme">app.videotoaudio.converter</string>
</resources>
