<resources>
  <!-- The date dialog, picker dialogs and text selection handles inherit these colors. -->
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorPrimary">@color/primary</item>
    <item name="colorAccent">@color/primary</item>
    <item name="colorBackgroundFloating">@color/surface</item>
    <item name="android:colorBackgroundFloating">@color/surface</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
  </style>

  <style name="AppTheme.Launch">
    <item name="android:windowBackground">@drawable/launch_screen</item>
  </style>
</resources>
