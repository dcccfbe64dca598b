<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#415D43</color>
    <color name="background">#F3F6F2</color>
    <color name="brand">#415D43</color>
    <color name="card">#FFFFFF</color>
    <color name="ripple">#1F131313</color>
    <color name="text">#131313</color>
</resources>
