<resources>
  <color name="accent">#7CC0F0</color>
  <color name="ground">#10161C</color>
</resources>
