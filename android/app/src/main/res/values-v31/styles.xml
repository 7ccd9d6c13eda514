<resources>
    <!-- From Android 12, the system draws the app icon on this color. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>
</resources>
