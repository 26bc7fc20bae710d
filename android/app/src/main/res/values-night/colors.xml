<resources>
    <color name="page">#0B1220</color>
    <bool name="is_light_theme">false</bool>
</resources>
