<resources>
    <color name="page">#F7F6FB</color>
    <color name="accent">#1068B5</color>
</resources>
