<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="widget_caption_size">12sp</dimen>
    <dimen name="widget_cell_inset">4dp</dimen>
    <dimen name="widget_cell_mark_size">36dp</dimen>
    <dimen name="widget_cell_padding">8dp</dimen>
    <dimen name="widget_cell_title_size">14sp</dimen>
    <dimen name="widget_mark_size">44dp</dimen>
    <dimen name="widget_padding">14dp</dimen>
    <dimen name="widget_radius">20dp</dimen>
    <dimen name="widget_title_size">16sp</dimen>
</resources>
