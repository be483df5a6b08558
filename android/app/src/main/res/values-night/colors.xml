<resources>
    <color name="background">#16181B</color>
</resources>
