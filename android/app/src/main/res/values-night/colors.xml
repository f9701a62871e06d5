<resources>
    <color name="accent">#F7A552</color>
</resources>
