<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/generateAppIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="133"
    android:viewportHeight="133">
    <group android:translateX="34.5" android:translateY="52.5">
        <path
            android:pathData="M5 8C5 4 10 3 16 3S28 4.5 28 10C28 18 24 25 16.5 25S5 18 5 8ZM59 8C59 4 54 3 48 3S36 4.5 36 10C36 18 40 25 47.5 25S59 18 59 8ZM28 9.5Q32 6 36 9.5M1.5 8H5M59 8H62.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
    </group>
</vector>
