/* The controls above a sign, which stays on white like the paper it is for. */
@media screen {
  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    padding-bottom: 16px;
    border-bottom: 1px solid #eeeeee;
  }
}
header a {
  padding: 14px 0;
  color: #b45309;
  font-weight: 600;
  text-decoration: none;
}
header button {
  min-height: 48px;
  padding: 0 32px;
  border: 0;
  border-radius: 999px;
  background: #2a2a2a;
  color: #ffffff;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
header :is(a, button):active {
  opacity: 0.6;
}
header p {
  width: 100%;
  margin: 0;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fff5e6;
}
