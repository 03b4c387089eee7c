<resources>
  <string name="app_name">Art Pour Logbook</string>
  <string name="launcher_name">Pour Logbook</string>
</resources>
