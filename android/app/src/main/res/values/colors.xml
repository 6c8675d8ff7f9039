<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#E9E5DC</color>
    <color name="signal">#FF6A1F</color>
    <color name="window">#161513</color>
</resources>
