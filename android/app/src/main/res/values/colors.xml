<resources>
    <color name="brand">#1659D9</color>
    <color name="surface">#FFFFFF</color>
</resources>
