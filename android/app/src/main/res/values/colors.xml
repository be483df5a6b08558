<resources>
    <color name="accent">#7676EE</color>
    <color name="background">#F4F4F5</color>
    <color name="brand">#BCDC64</color>
</resources>
