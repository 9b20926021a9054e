<resources>
    <color name="brand_navy">#1E3A8A</color>
    <color name="brand_action">#2563EB</color>
</resources>
