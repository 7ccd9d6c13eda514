<resources>
    <color name="page">#0B0E14</color>
    <color name="accent">#7396FF</color>
</resources>
