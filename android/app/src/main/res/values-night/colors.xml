<resources>
    <color name="primary">#43d58c</color>
    <color name="window_background">#0c100e</color>
</resources>
