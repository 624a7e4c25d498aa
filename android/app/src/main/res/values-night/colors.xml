<resources>
    <color name="background">#0B1618</color>
    <color name="primary">#5FD4D0</color>
</resources>
