#panel {
  flex-direction: column;
  gap: 10px;
  min-width: 0;
  color: #0f172a;
  font: 13px/1.4 Inter-Regular;
  accent-color: #0a63d8;
}
#panel h1 {
  margin: 0;
  font: 20px Inter-ExtraBold;
  letter-spacing: -0.4px;
}
#panel p {
  margin: 2px 0 0;
  color: #475569;
}
#panel h2 {
  margin: 0 0 4px;
  color: #55647a;
  font: 11px Inter-ExtraBold;
  letter-spacing: 1px;
  text-transform: uppercase;
}
#panel section {
  padding: 10px 14px 8px;
  border-radius: 14px;
  background: #fff;
}

#controls {
  overflow-y: auto;
}
#sections {
  columns: 300px;
  column-gap: 10px;
}
#sections section {
  margin-bottom: 10px;
  break-inside: avoid;
}
#sections section:last-child {
  margin-bottom: 0;
}
#sections label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 30px;
  white-space: nowrap;
}
#sections :is(button, select, input[type='text']) {
  box-sizing: border-box;
  height: 26px;
  padding: 0 8px;
  border-radius: 8px;
}
#sections :is(select, input[type='text']) {
  width: 150px;
  min-width: 0;
  border: 1px solid #7c8ba1;
  background: #fff;
  color: inherit;
  font: inherit;
}
#sections label:has(input[type='text']) {
  display: block;
  padding: 4px 0;
}
#sections label input[type='text'] {
  display: block;
  width: 100%;
  margin-top: 4px;
}
#sections button {
  margin: 3px 5px 3px 0;
  border: none;
  background: #e5f0ff;
  color: #0a63d8;
  font: 12px Inter-SemiBold;
  cursor: pointer;
}
#sections button:is(:active, :disabled) {
  opacity: 0.5;
}

#log-section {
  flex: 1 0 80px;
  overflow-y: auto;
}
#log {
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
#log:empty::before {
  content: 'Notifications, spoken text, dialed numbers and shared text appear here.';
  color: #55647a;
}
#log li {
  padding: 2px 0;
}
#log code {
  margin-right: 8px;
  color: #0a63d8;
  font-family: Inter-SemiBold;
}
