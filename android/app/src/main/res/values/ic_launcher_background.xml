<resources>
    <color name="ic_launcher_background">#1F4FE0</color>
</resources>
