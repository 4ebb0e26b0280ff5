.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: safe center;
  gap: 40px;
  overflow: auto;
  padding: 16px;
  background: #e7e8ee;
  color: #16181d;
  font: 14px/20px PretendardStd-Regular;
}

.workbench iframe {
  flex: none;
  width: 390px;
  height: 844px;
  border: 10px solid #16181d;
  border-radius: 54px;
  background: #16181d;
}

.workbench aside {
  display: grid;
  gap: 12px;
  overflow: auto;
  width: 360px;
  max-height: 864px;
}

.workbench section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 14px;
  background: #fff;
}

.workbench h2 {
  margin: 0;
  font: 16px/22px PretendardStd-SemiBold;
}

.workbench label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}

.workbench output {
  overflow-wrap: anywhere;
  color: #5f6472;
  text-align: right;
  white-space: pre-wrap;
}

.workbench .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.workbench :is(button, select, input:not([type='checkbox'], [type='range'])) {
  max-width: 180px;
  padding: 5px 10px;
  border: 1px solid #d3d6dd;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}

.workbench input {
  accent-color: #1659d9;
}
