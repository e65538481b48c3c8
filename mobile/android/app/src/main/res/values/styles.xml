<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/app_background</item>
        <item name="colorAccent">@color/app_accent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen.IconBackground">
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenBackground">@color/app_background</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/icon_background</item>
    </style>
</resources>
