@import './fonts.css';

body {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}
#phone {
  position: relative;
  display: flex;
  flex: 1;
  overflow: clip;
}
/* The app draws its own focus ring around an input. */
#phone :is(input, textarea) {
  outline: none;
}
/* The simulated keyboard. */
#phone::after {
  content: '';
  position: absolute;
  inset: auto 0 0;
  height: var(--keyboard-height, 0);
  background: #a9adb6;
}
.payment-frame {
  flex: 1;
  width: 100%;
  border: 0;
}

.fake-camera {
  position: absolute;
  inset: 0;
  background:
    radial-gradient(circle at 80% 30%, #4c5a2c, transparent 45%), linear-gradient(#44425a, #2b2850);
}
.fake-camera[data-torch='true'] {
  filter: brightness(1.6);
}

.notification-shade {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
  gap: 6px;
  font:
    13px/1.5 system-ui,
    Vazirmatn-Regular,
    sans-serif;
}
.notification-shade > div {
  display: grid;
  grid-template-columns: 1fr auto;
  border-radius: 20px;
  background: #2e3138;
  color: #fff;
  box-shadow: 0 8px 24px #0005;
}
.notification-shade button {
  padding: 12px 16px;
  text-align: start;
}

.panel-handle {
  position: fixed;
  top: 45%;
  right: 0;
  width: 6px;
  height: 48px;
  border-radius: 6px 0 0 6px;
  background: #7f818566;
}
.panel-content {
  position: fixed;
  inset: 0;
  display: grid;
  align-content: start;
  gap: 20px;
  padding: 24px;
  overflow-y: auto;
  background: #16181b;
  color: #fff;
  font:
    13px/1.5 Poppins-Regular,
    Vazirmatn-Regular,
    sans-serif;
}
#panel section {
  display: grid;
  gap: 8px;
}
#panel :is(h1, h2, strong) {
  font-family: Poppins-SemiBold, Vazirmatn-SemiBold, sans-serif;
  font-weight: normal;
}
#panel h1 {
  font-size: 18px;
}
#panel h2 {
  color: #bcdc64;
}
#panel small {
  color: #aaabad;
  font-size: 12px;
}
#panel label {
  display: flex;
  gap: 8px;
  accent-color: #bcdc64;
}
#panel .panel-card {
  display: grid;
  padding: 8px 14px;
  border-radius: 16px;
  background: #2e3138;
  text-align: start;
}
.panel-logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}
.panel-messages {
  display: grid;
  align-content: start;
  gap: 6px;
  height: 110px;
  overflow-y: auto;
}
.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
#panel .panel-buttons button {
  padding: 6px 10px;
  border-radius: 16px;
  background: #2e3138;
}

@media (min-width: 800px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #cfd0d6;
    direction: ltr;
  }
  #phone,
  .panel-content {
    height: min(844px, 100dvh - 32px);
    border-radius: 36px;
    box-shadow: 0 20px 60px #0003;
  }
  #phone {
    flex: 0 0 390px;
  }
  .panel-content {
    position: static;
    width: 380px;
  }
}
