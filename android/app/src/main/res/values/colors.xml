<resources>
    <color name="background">#F3F6F7</color>
    <color name="brand">#1DB3B3</color>
    <color name="primary">#0A7878</color>
</resources>
