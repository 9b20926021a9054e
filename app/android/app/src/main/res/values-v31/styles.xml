<resources>
    <!-- Android 12 draws the launcher icon on this background. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/brand_navy</item>
    </style>
</resources>
