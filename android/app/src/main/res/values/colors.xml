<resources>
    <color name="page">#F6F8FC</color>
    <color name="accent">#1F4FE0</color>
</resources>
