<resources>
    <color name="primary">#0b7a45</color>
    <color name="window_background">#f5f7f6</color>
    <color name="bootsplash_background">#0a3d27</color>
</resources>
