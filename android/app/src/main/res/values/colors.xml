<resources>
    <color name="primary">#2563EB</color>
    <color name="page">#D4E4F7</color>
    <bool name="is_light_theme">true</bool>
</resources>
