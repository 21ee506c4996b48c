<resources>
  <string name="app_name">Telehealth Guidance</string>
</resources>
