<resources>
  <string name="app_name">Telessaúde</string>
</resources>
