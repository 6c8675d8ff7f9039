<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="720"
    android:viewportHeight="720">
    <group android:translateX="104" android:translateY="104">
        <path android:fillColor="#F0ECE3" android:pathData="M108,168v176l124,-88z" />
        <path
            android:fillColor="#FF6A1F"
            android:pathData="M252,206h26v100h-26zM294,148h26v216h-26zM336,186h26v140h-26zM378,226h26v60h-26z" />
    </group>
</vector>
