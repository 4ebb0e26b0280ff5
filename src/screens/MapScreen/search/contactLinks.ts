interface ContactLink {
  text: string;
  url: string;
}

/** A field can hold several numbers. Text around a number, such as an extension, is shown but not dialled. */
export function getPhoneLinks(phone: string): ContactLink[] {
  return phone.split(/[,;](?=\s*[+(\d])/).flatMap(text => {
    const number = /\+?\d[\d\s().-]+/.exec(text)?.[0].replace(/[^+\d]/g, '');
    return number ? [{text: text.trim(), url: `tel:${number}`}] : [];
  });
}

/** Always a web link, so published data cannot open another kind of app. */
export function getWebsiteLink(website: string): ContactLink {
  const location = website.replace(/^https?:\/\//i, '');
  return {
    text: location.replace(/\/$/, ''),
    url: location === website ? `https://${website}` : website,
  };
}
