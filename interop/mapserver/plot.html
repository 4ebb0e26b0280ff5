<!-- MapServer Template -->
<table>
  <tr>
    <th>id</th>
    <th>precinct</th>
  </tr>
  <tr>
    <td>[item name=id]</td>
    <td>[item name=precinct]</td>
  </tr>
</table>
