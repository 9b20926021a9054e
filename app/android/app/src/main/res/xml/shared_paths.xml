<paths>
    <!-- The root of the app's file store. Access is granted per shared file. -->
    <files-path name="bavn" path="bavn/" />
</paths>
