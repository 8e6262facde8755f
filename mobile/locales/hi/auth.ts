import type { auth as english } from "../en/auth";

export const auth: typeof english = {
  title: "लॉग इन",
  tagline: "<accent>फ़ील्ड स्टाफ़</accent> ऐप सिर्फ़ इनवाइट किए गए स्टाफ़ के लिए है।",
  signedOut: {
    ended: "आप लॉग आउट हो गए हैं। बिना भेजा काम आपके अगले लॉग इन तक इस फ़ोन में रहेगा।",
    disabled: "आपका अकाउंट बंद कर दिया गया है। अपने कोऑर्डिनेटर से बात करें। जो काम भेजना बाकी है, वह इस फ़ोन में रखा है।",
  },
  email: "ईमेल",
  emailHint: "वही ईमेल जिस पर कोऑर्डिनेटर ने इनवाइट किया है।",
  sendCode: "OTP भेजें",
  code: "OTP",
  codeSent: "{{email}} पर 6 अंकों का OTP भेजा है। यह 10 मिनट चलेगा।",
  verify: "लॉग इन करें",
  resend: "नया OTP भेजें",
  resent: "नया OTP भेज दिया है",
  otherEmail: "दूसरा ईमेल डालें",
  server: "सर्वर",
  serverAddress: "सर्वर का पता",
  serverHint: "यह आपके एडमिन बताएँगे। बिना भेजा काम उसी सर्वर पर जाता है जिसके लिए किया गया था।",
  noServer: "अभी नहीं डाला है",
  demoTitle: "डेमो देखें",
  demoDetail: "नाम और जगहें काल्पनिक हैं। कोई रोल चुनें।",
  orByEmail: "या ईमेल से लॉग इन करें",
};
