<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#1C1B19</color>
</resources>
