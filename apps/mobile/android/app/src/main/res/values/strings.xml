<resources>
  <string name="app_name">Telehealth</string>
</resources>
