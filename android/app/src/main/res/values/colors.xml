<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/generateAppIcons.ts. -->
<resources>
  <color name="accent">#7A6360</color>
  <color name="screen">#FFFFFF</color>
</resources>
