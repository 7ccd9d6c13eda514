<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/page</item>
    </style>

    <!-- Shown from the tap on the icon until MainActivity switches to AppTheme. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
