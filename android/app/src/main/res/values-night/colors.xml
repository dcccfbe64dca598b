<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#8FB594</color>
    <color name="background">#131313</color>
    <color name="card">#1E1E1E</color>
    <color name="ripple">#33FFFFFF</color>
    <color name="text">#FFFFFF</color>
</resources>
