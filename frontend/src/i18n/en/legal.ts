const Privacy = `
Data controller
Under Turkey's Personal Data Protection Law no. 6698 (KVKK), this notice says which of your data Evcek processes, and why.
Data controller: {{operator}}
Contact: {{contact}}

What do we store?
Your account: your e-mail address, your display name if you set one, when the account was opened, your household membership, when your Premium ends and a hash of your purchase receipt.
Your records: transactions with their notes, categories, templates, reminders, budgets, goals, the names you give cards and their statement totals, money at hand, holdings, property and the history of their value. They are kept on your device and copied to our server. We never ask for a card number or a bank password.
Security: when your sessions were opened and last used, and short-lived counters tied to your e-mail and IP address that limit sign-in attempts.

Why, and on what legal ground?
We get the data from you, electronically, as you use the app.
Opening your account, syncing your records between your devices and sharing them with your household are needed to perform our contract with you (KVKK 5/2-c). Preventing abuse is a legitimate interest (KVKK 5/2-f).
We do not sell your data. The app has no ad network, tracking or usage analytics.

Who receives it?
Household members see the records that you share and your display name. With no name set, they see the part of your address before the @. No other user can see your personal records.
The mail provider that delivers your code gets your address. The provider that hosts the server stores the data for us. A purchase receipt is checked with the app store.
For current prices, the symbols of your holdings (such as USD) go to our server, and from there to the price source, without your identity or any quantity.
Data is given to the authorities where the law requires it.

The assistant
When you ask a question, it goes to our server with monthly totals by category, budgets and totals by asset class. Notes and the names you give records do not. The server keeps neither question nor reply, only a daily count.
If an outside AI provider is to write the reply, we ask for your explicit consent first. The provider may be abroad; it learns neither your address nor your account. You can withdraw your consent in Settings.
A spoken question is turned into text by your device's speech service, which may process the sound on its own servers. The sound never reaches us.

What stays on your device
Your PIN, your settings and your chat with the assistant stay on your device. Signing out leaves your records on it. Your face and fingerprint data never reach the app.
A file that you import is read on the device and is not uploaded; the lines you add from it sync like your other records. Reports and backups are made on the device, and are not encrypted.

How is it protected?
The connection between your device and the server is encrypted. Records are not end-to-end encrypted: those who run the server can technically read them.

How long is it kept?
Your data is kept until you delete your account. A session ends after {{sessionDays}} days without use.
You can delete your account in Settings, on the web version's deletion page, or by writing to us. Your personal records, the transactions you added to a household and the holdings you shared are erased. Your other signed-in devices erase their copy when they next connect.
Shared bills and their payments, shared cards and plans that another member also used, budgets, goals and categories stay with the household, without your name. A transaction that another member paid or received becomes theirs, with its note. The records of a household that was closed before you deleted your account stay with its owner.
Copies in server backups last until those backups are deleted. So that no backup brings the account back, we keep for good only the random ids of the account, its household and that household's new owner, and the time of deletion.

Your rights
Under article 11 of the KVKK you may learn whether your data is processed, why, and who has received it. You may have it corrected or erased, and have its recipients told. You may object to a result against you that comes from automated analysis alone, and claim compensation for harm.
We answer within 30 days. If the answer does not satisfy you, you may complain to the Personal Data Protection Board.
Write to: {{contact}}
`;

const Terms = `
The service
Evcek helps you follow your budget, payments and assets. By signing in you accept these terms.
Provided by: {{operator}}
Contact: {{contact}}

Your account
Anyone who can read your e-mail can enter your account. Protect your e-mail and your device.
Your records are yours. You can export them or delete your account at any time.

Households
A household has up to {{members}} people. Every member can see, edit and delete shared records. If you leave or are removed, they stay with the household.

Premium
The free plan has {{templates}} active templates and a limited number of questions to the assistant each day. Creating a household needs Premium; the owner's subscription covers its members.
A subscription is bought from the app store, at the price shown when you buy. It renews at the end of each term unless you cancel. Cancelling and refunds go through your store account. Deleting your account does not cancel it.
Your records are kept when Premium ends.

The figures are for information
Evcek does not connect to your bank or pay anything for you. Totals come from the records that you enter. Prices may be delayed.
Estimates, the rent cap and the assistant's replies are not investment, tax or legal advice.
Your device may delay a reminder or not show it. Paying on time remains your responsibility.

Fair use
What one account stores, and the questions it asks in a day, have limits that lie above ordinary use.
You may not use the service for an unlawful purpose, to enter another's account or to disrupt it. An account used in this way may be closed.

Outages and changes
The server may be out of reach at times; the app goes on working on your device meanwhile. You may have to update the app to keep syncing.
If these terms change, the current text is published on this page.

Governing law
These terms are governed by the law of the Republic of Türkiye. Your statutory rights as a consumer are not affected.
`;

export const legal = {
  titles: { Privacy: 'Privacy notice', Terms: 'Terms of use' },
  noOperator: 'Not set in this build',
  texts: { Privacy, Terms },
};
