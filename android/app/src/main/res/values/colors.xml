<resources>
    <color name="bootsplash_background">#e4760f</color>
    <color name="accent">#B45309</color>
</resources>
